"""Socket handlers that relay preview frames from the kiosk to watching phones.

A phone repeats preview:watch while the preview is visible, so the server keeps no watcher state
and the relay works across the local and cloud processes.
"""

from flask_socketio import join_room, leave_room

from tabuh.access.permissions import Permission
from tabuh.access.principal import MAIN_DISPLAY_ID
from tabuh.display.preview_schemas import PreviewDemand, PreviewFrame
from tabuh.realtime.connections import find_connection
from tabuh.realtime.events import ServerEvent, handle_client_event

WATCHER_ROOM = "previewWatchers"

PREVIEW_FRAME = ServerEvent("preview:frame", PreviewFrame)
PREVIEW_DEMAND = ServerEvent("preview:demand", PreviewDemand)


@handle_client_event("preview:watch")
def watch_preview(is_immediate: object = True) -> None:
    connection = find_connection()
    if connection is not None and Permission.VIEW_HOME in connection.permissions:
        join_room(WATCHER_ROOM)
        PREVIEW_DEMAND.emit(PreviewDemand(is_immediate=bool(is_immediate)), [Permission.DISPLAY])


@handle_client_event("preview:unwatch")
def unwatch_preview() -> None:
    leave_room(WATCHER_ROOM)


@handle_client_event("preview:publish")
def publish_frame(frame: object) -> None:
    connection = find_connection()
    if connection is not None and connection.display_id == MAIN_DISPLAY_ID:
        PREVIEW_FRAME.emit(PreviewFrame.model_validate(frame), [WATCHER_ROOM])
