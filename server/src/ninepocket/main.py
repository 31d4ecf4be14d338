"""Assembles the API. The production and development entry points both call `create_app`."""

from anyio import Semaphore
from fastapi import FastAPI
from fastapi.middleware.gzip import GZipMiddleware

from ninepocket.auth.router import router as auth_router
from ninepocket.catalogue.router import router as catalogue_router
from ninepocket.errors import register_error_handlers
from ninepocket.health.router import router as health_router
from ninepocket.schemas import ErrorResponse
from ninepocket.settings import ApiSettings

ROUTERS = [
    health_router,
    auth_router,
    catalogue_router,
]


def create_app(settings: ApiSettings) -> FastAPI:
    app = FastAPI(
        title="Ninepocket API",
        version="1.0.0",
        docs_url=None,
        redoc_url=None,
        generate_unique_id_function=lambda route: route.name,
        responses={
            "4XX": {"model": ErrorResponse, "description": "The request was refused."},
            "5XX": {"model": ErrorResponse, "description": "The server failed."},
        },
    )
    app.state.settings = settings
    app.state.connection_semaphore = Semaphore(settings.database_pool_size)
    app.add_middleware(GZipMiddleware, compresslevel=6)
    register_error_handlers(app)
    for router in ROUTERS:
        app.include_router(router)
    return app
