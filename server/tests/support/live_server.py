"""The application served on a loopback port, for tests that need a real WebSocket."""

import asyncio
import json
import socket
from contextlib import asynccontextmanager

import uvicorn
from websockets.asyncio.client import connect

MESSAGE_TIMEOUT_SECONDS = 20


@asynccontextmanager
async def serve_app(app):
    """Yield the `host:port` of `app`, whose lifespan the caller runs."""
    server = uvicorn.Server(uvicorn.Config(app, lifespan="off", log_config=None))
    with socket.create_server(("127.0.0.1", 0)) as server_socket:
        task = asyncio.create_task(server.serve([server_socket]))
        try:
            yield f"127.0.0.1:{server_socket.getsockname()[1]}"
        finally:
            server.should_exit = True
            await task


def get_token(client):
    return client.headers["Authorization"].removeprefix("Bearer ")


async def receive_topics(websocket):
    message = await asyncio.wait_for(websocket.recv(), MESSAGE_TIMEOUT_SECONDS)
    return json.loads(message)["topics"]


@asynccontextmanager
async def subscribe(address, client):
    async with connect(f"ws://{address}/live", proxy=None) as websocket:
        await websocket.send(json.dumps({"token": get_token(client)}))
        assert await receive_topics(websocket) == []
        yield websocket
