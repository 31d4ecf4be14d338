"""The development entry point: the real API with fakes, CORS and the /dev routes."""

import gc

from fastapi.middleware.cors import CORSMiddleware

from dev import accounts, apple, catalogue_fault, mail
from dev.sample_catalogue import images
from dev.settings import create_dev_settings
from ninepocket.logs import configure_logging
from ninepocket.main import create_app

DEV_ROUTERS = [
    accounts.router,
    apple.router,
    catalogue_fault.router,
    images.router,
    mail.router,
]

settings = create_dev_settings()
settings.apple = apple.fake_server.start()
configure_logging(settings.log_level)
app = create_app(settings, mail.outbox)
for router in DEV_ROUTERS:
    app.include_router(router, prefix="/dev", include_in_schema=False)
app.add_middleware(catalogue_fault.CatalogueFaultMiddleware)
app.add_middleware(
    CORSMiddleware,
    allow_origins=["*"],
    allow_methods=["*"],
    allow_headers=["*"],
    expose_headers=["*"],
)
# As in production, so that the benchmarks measure the same pauses.
gc.freeze()
