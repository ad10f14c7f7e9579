import asyncio
import socket
from contextlib import asynccontextmanager

import uvicorn


@asynccontextmanager
async def serve_app(app):
    """Serve `app` with uvicorn in this process, and yield its loopback address."""
    listening_socket = socket.create_server(("127.0.0.1", 0))
    server = uvicorn.Server(uvicorn.Config(app, log_config=None))
    server_task = asyncio.create_task(server.serve([listening_socket]))
    try:
        yield f"127.0.0.1:{listening_socket.getsockname()[1]}"
    finally:
        server.should_exit = True
        await server_task
