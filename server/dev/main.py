"""The development entry point: the real API with fakes, CORS and the /dev routes."""

from fastapi.middleware.cors import CORSMiddleware

from dev import accounts
from dev.settings import create_dev_settings
from ninepocket.main import create_app

DEV_ROUTERS = [
    accounts.router,
]

app = create_app(create_dev_settings())
for router in DEV_ROUTERS:
    app.include_router(router, prefix="/dev", include_in_schema=False)
app.add_middleware(
    CORSMiddleware,
    allow_origins=["*"],
    allow_methods=["*"],
    allow_headers=["*"],
    expose_headers=["*"],
)
