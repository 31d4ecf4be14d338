"""Rendering and response headers for the server's web pages."""

from collections.abc import Callable, Coroutine, Mapping
from pathlib import Path
from typing import Any

from fastapi import APIRouter, Request, Response
from fastapi.exceptions import RequestValidationError
from fastapi.responses import HTMLResponse
from fastapi.routing import APIRoute
from jinja2 import Environment, PackageLoader, StrictUndefined, select_autoescape
from sqlalchemy.exc import OperationalError

from ninepocket.errors import ApiError, report_database_outage
from ninepocket.rate_limits import PAGE_PER_ADDRESS, limit_by_address
from ninepocket.web.filters import TEMPLATE_FILTERS

STATIC_DIRECTORY = Path(__file__).parent / "static"

CONTENT_SECURITY_POLICY = "; ".join(
    [
        "default-src 'none'",
        "style-src 'self'",
        "font-src 'self'",
        # Card images load from whichever host the catalogue feed names.
        "img-src 'self' https:",
        "form-action 'self'",
        "base-uri 'none'",
        "frame-ancestors 'none'",
    ]
)
# A page's URL can hold a share id or a mailed token, so nothing may store or forward it.
PAGE_HEADERS = {
    "Cache-Control": "no-store",
    "Content-Security-Policy": CONTENT_SECURITY_POLICY,
    "Referrer-Policy": "no-referrer",
    "X-Content-Type-Options": "nosniff",
    "X-Robots-Tag": "noindex, nofollow",
}
ERROR_TITLES = {"link_expired": "This link has expired", "rate_limited": "One moment"}

templates = Environment(
    loader=PackageLoader("ninepocket.web"),
    autoescape=select_autoescape(["html"]),
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)
templates.filters.update(TEMPLATE_FILTERS)


def render_page(
    template_name: str, context: Mapping[str, object], status_code: int = 200
) -> HTMLResponse:
    html = templates.get_template(template_name).render(context)
    return HTMLResponse(html, status_code, PAGE_HEADERS)


def render_message(title: str, message: str, status_code: int = 200) -> HTMLResponse:
    return render_page("message.html", {"title": title, "message": message}, status_code)


def render_error(error: ApiError) -> HTMLResponse:
    title = ERROR_TITLES.get(error.code, "That didn't work")
    response = render_message(title, error.message, error.status_code)
    response.headers.update(error.headers or {})
    return response


class PageRoute(APIRoute):
    """Shows a refusal as a page instead of the API's JSON body."""

    def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
        handle_request = super().get_route_handler()

        async def handle_page_request(request: Request) -> Response:
            try:
                return await handle_request(request)
            except RequestValidationError:
                return render_message("This link isn't valid", "Check it and try again.", 422)
            except ApiError as error:
                return render_error(error)
            except OperationalError as error:
                return render_error(report_database_outage(error))

        return handle_page_request


def create_page_router() -> APIRouter:
    return APIRouter(
        route_class=PageRoute,
        include_in_schema=False,
        dependencies=[limit_by_address(PAGE_PER_ADDRESS)],
    )
