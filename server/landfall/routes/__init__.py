"""HTTP routes. A route parses its request, calls one service function and returns."""

import importlib
import pkgutil

from fastapi import APIRouter


def list_routers() -> list[APIRouter]:
    """Return the `router` of each module in this package that defines one."""
    modules = [
        importlib.import_module(f"{__name__}.{module.name}")
        for module in pkgutil.iter_modules(__path__)
    ]
    return [module.router for module in modules if hasattr(module, "router")]
