"""The API application. Serve it with `uvicorn landfall.main:create_app --factory`."""

import asyncio
import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from fastapi.middleware.gzip import GZipMiddleware
from fastapi.routing import APIRoute

from landfall.config import Settings
from landfall.database import SessionQueue, create_database_engine, create_session_factory
from landfall.routes import list_routers
from landfall.routes.error_handlers import add_error_handlers
from landfall.routes.middleware.etags import ETagMiddleware
from landfall.routes.middleware.limits import BodyLimitMiddleware, RateLimitMiddleware
from landfall.routes.middleware.reply_headers import ReplyHeadersMiddleware
from landfall.schemas.base import ErrorReply
from landfall.services.live.change_listener import ChangeListener


@asynccontextmanager
async def manage_resources(app: FastAPI) -> AsyncIterator[None]:
    settings = Settings()
    engine = create_database_engine(settings.database_url, settings.database_pool_size)
    app.state.settings = settings
    app.state.session_factory = create_session_factory(engine)
    app.state.session_queue = SessionQueue(app.state.session_factory, settings.database_pool_size)
    app.state.change_listener = ChangeListener(settings.database_url)
    listener_task = asyncio.create_task(app.state.change_listener.listen_until_cancelled())
    # Start-up objects live for ever. Scanning them would add a long pause to each full collection.
    gc.collect()
    gc.freeze()
    yield
    listener_task.cancel()
    await asyncio.wait([listener_task])
    await engine.dispose()


def get_operation_id(route: APIRoute) -> str:
    return route.name


def create_app() -> FastAPI:
    app = FastAPI(
        title="Landfall API",
        version="1.0.0",
        lifespan=manage_resources,
        generate_unique_id_function=get_operation_id,
        responses={"4XX": {"model": ErrorReply, "description": "A refusal, with its reason"}},
    )
    add_error_handlers(app)
    # The last one added is the outermost.
    app.add_middleware(ETagMiddleware)
    app.add_middleware(GZipMiddleware, compresslevel=5)
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(RateLimitMiddleware)
    app.add_middleware(ReplyHeadersMiddleware)
    for router in list_routers():
        app.include_router(router)
    return app
