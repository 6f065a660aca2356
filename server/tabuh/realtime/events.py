"""Typed server-to-client events. Each permission is a Socket.IO room."""

from collections.abc import Callable, Iterable
from dataclasses import dataclass
from typing import Generic, TypeVar

from flask_socketio import SocketIO

from tabuh.api.schemas import Schema
from tabuh.database import Model, run_after_commit

PayloadT = TypeVar("PayloadT", bound=Schema)
HandlerT = TypeVar("HandlerT", bound=Callable[..., None])

socketio = SocketIO()

# Every declared event, for the ServerEvents schema of the OpenAPI document.
SERVER_EVENTS: dict[str, type[Schema]] = {}


def handle_client_event(name: str) -> Callable[[HandlerT], HandlerT]:
    """Flask-SocketIO's decorator, with a type that preserves the handler's signature."""
    decorator: Callable[[HandlerT], HandlerT] = socketio.on(name)
    return decorator


@dataclass(frozen=True)
class ServerEvent(Generic[PayloadT]):
    name: str
    payload_schema: type[PayloadT]

    def __post_init__(self) -> None:
        SERVER_EVENTS[self.name] = self.payload_schema

    def emit(self, payload: PayloadT, rooms: Iterable[str]) -> None:
        # Socket.IO treats an empty room list as a broadcast to every client.
        if room_names := [str(room) for room in rooms]:
            data = payload.model_dump(mode="json", by_alias=True)
            socketio.emit(self.name, data, to=room_names)

    def emit_after_commit(self, payload: PayloadT, rooms: Iterable[str]) -> None:
        run_after_commit(lambda: self.emit(payload, rooms))


class ContentChanged(Schema):
    entity: str
    id: str


CONTENT_CHANGED = ServerEvent("content:changed", ContentChanged)


def announce_change(model: type[Model], entity_id: str) -> None:
    """Emit content:changed to model.audience after the commit. Logged writes do this already."""
    payload = ContentChanged(entity=model.__name__, id=entity_id)
    CONTENT_CHANGED.emit_after_commit(payload, model.audience)
