"""HTTP routes. A route parses its request, calls one service function and returns."""

import importlib
import pkgutil

from fastapi import APIRouter


def list_routers() -> list[APIRouter]:
    """Return the `router` of each module under this package that defines one."""
    modules = [
        importlib.import_module(module.name)
        for module in pkgutil.walk_packages(__path__, prefix=f"{__name__}.")
    ]
    return [module.router for module in modules if hasattr(module, "router")]
