"""Assembles the API. The production and development entry points both call `create_app`."""

from anyio import Semaphore
from fastapi import FastAPI
from fastapi.middleware.gzip import GZipMiddleware
from fastapi.staticfiles import StaticFiles

from ninepocket.account.pages import router as account_pages_router
from ninepocket.account.router import router as account_router
from ninepocket.ads.admin_router import router as ads_admin_router
from ninepocket.ads.router import router as ads_router
from ninepocket.auth.apple import AppleClient
from ninepocket.auth.pages import router as auth_pages_router
from ninepocket.auth.router import router as auth_router
from ninepocket.catalogue.router import router as catalogue_router
from ninepocket.errors import register_error_handlers
from ninepocket.health.router import router as health_router
from ninepocket.logs import AccessLogMiddleware
from ninepocket.mail.senders import MailSender, SmtpMailSender
from ninepocket.rate_limits import RateLimiter
from ninepocket.request_limits import RequestLimitMiddleware
from ninepocket.schemas import ErrorResponse
from ninepocket.settings import ApiSettings
from ninepocket.share.pages import router as share_pages_router
from ninepocket.share.router import router as share_router
from ninepocket.sync.notifications import ChangeListener
from ninepocket.sync.router import router as sync_router
from ninepocket.valuation.router import router as valuation_router
from ninepocket.web.pages import STATIC_DIRECTORY

ROUTERS = [
    health_router,
    auth_router,
    sync_router,
    auth_pages_router,
    account_router,
    account_pages_router,
    share_router,
    share_pages_router,
    ads_router,
    catalogue_router,
    valuation_router,
]


def create_app(settings: ApiSettings, mail_sender: MailSender | None = None) -> FastAPI:
    app = FastAPI(
        title="Ninepocket API",
        version="1.1.0",
        docs=None,
        generate_unique_id_function=lambda route: route.name,
        responses={
            "4XX": {"model": ErrorResponse, "description": "The request was refused."},
            "5XX": {"model": ErrorResponse, "description": "The server failed."},
        },
    )
    app.state.settings = settings
    app.state.change_listener = ChangeListener()
    app.state.connection_semaphore = Semaphore(settings.database_pool_size)
    app.add_middleware(GZipMiddleware, compresslevel=6)
    app.state.rate_limiter = RateLimiter(settings)
    app.state.mail_sender = mail_sender or SmtpMailSender(settings.smtp)
    app.state.apple_client = (
        AppleClient(settings.apple, settings.public_base_url) if settings.apple else None
    )
    app.add_middleware(RequestLimitMiddleware)
    app.add_middleware(AccessLogMiddleware)
    register_error_handlers(app)
    for router in ROUTERS:
        app.include_router(router)
    if settings.admin_token is not None:
        app.include_router(ads_admin_router)
    app.mount("/static", StaticFiles(directory=STATIC_DIRECTORY))
    return app
