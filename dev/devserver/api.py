"""The real API, reachable from a browser. A phone needs no CORS, so the server has none."""

from starlette.middleware.cors import CORSMiddleware
from starlette.types import ASGIApp

from landfall.main import create_app


def create_dev_app() -> ASGIApp:
    # Wraps the whole application, so that replies to unhandled errors carry the headers too.
    return CORSMiddleware(
        create_app(),
        allow_origins=["*"],
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["X-Server-Time", "ETag", "Content-Disposition", "Retry-After"],
    )
