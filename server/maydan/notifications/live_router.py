from http import HTTPStatus

from fastapi import APIRouter, HTTPException, WebSocket

from maydan.core.dependencies import AppResources
from maydan.notifications.live import serve_websocket
from maydan.notifications.live_messages import LiveProtocol

router = APIRouter(tags=["notifications"])


@router.websocket("/live")
async def stream_changes(websocket: WebSocket, resources: AppResources) -> None:
    await serve_websocket(websocket, resources, websocket.app.state.change_listener)


@router.get(
    "/live",
    status_code=HTTPStatus.UPGRADE_REQUIRED,
    responses={"default": {"model": LiveProtocol, "description": "The WebSocket's messages"}},
)
async def require_upgrade() -> None:
    """A WebSocket endpoint. OpenAPI cannot describe one, so this operation declares its messages."""
    raise HTTPException(HTTPStatus.UPGRADE_REQUIRED, "/live is a WebSocket", {"Upgrade": "websocket"})
