from concurrent.futures import ThreadPoolExecutor

from flask import Blueprint

from tabuh.access.permissions import Permission
from tabuh.api.errors import create_field_error
from tabuh.api.routing import declare_route
from tabuh.live.addresses import SourceError, check_source_url
from tabuh.live.models import LiveSource, SourceFailure, SourceKind
from tabuh.live.probing import capture_still, probe_stream
from tabuh.live.service import BroadcastInProgressError
from tabuh.live.source_schemas import (
    LiveSourceFields,
    LiveSourceResponse,
    LiveSourceTest,
    LiveSourceTestResult,
)
from tabuh.live.status import find_open_session
from tabuh.records.lists import declare_list_route
from tabuh.records.resource import Resource, WriteRules, declare_resource_routes
from tabuh.records.service import get_record

blueprint = Blueprint("live_sources", __name__)

ACCESS = Permission.BROADCAST


class LiveSourceRules(WriteRules[LiveSource]):
    def before_change(self, record: LiveSource) -> None:
        session = find_open_session()
        if session is not None and record.id in (session.camera_id, session.audio_source_id):
            raise BroadcastInProgressError(f"LiveSession {session.id} is using the source.")

    def before_save(self, record: LiveSource) -> None:
        if not record.url:
            raise create_field_error("url", "required")
        try:
            check_source_url(record.url)
        except SourceError as error:
            # A camera that is switched off may not resolve. Every use checks the address again.
            if error.failure is not SourceFailure.UNREACHABLE:
                raise


LIVE_SOURCES = Resource(
    path="/live-sources",
    model=LiveSource,
    fields_schema=LiveSourceFields,
    response_schema=LiveSourceResponse,
    read_access=ACCESS,
    write_access=ACCESS,
    rules=LiveSourceRules(),
)
declare_resource_routes(blueprint, LIVE_SOURCES)
declare_list_route(blueprint, LIVE_SOURCES, (LiveSource.name, LiveSource.id))


@declare_route(blueprint, "POST", "/live-sources/test", ACCESS)
def test_live_source(body: LiveSourceTest) -> LiveSourceTestResult:
    url = body.url or (get_record(LiveSource, body.id).url if body.id else "")
    if not url:
        raise create_field_error("url", "required")
    check_source_url(url)
    if body.kind is SourceKind.AUDIO:
        return LiveSourceTestResult(has_audio=probe_stream(url, body.kind).has_audio)
    # Each waits for a keyframe, so in sequence they could exceed the phone's timeout.
    with ThreadPoolExecutor() as executor:
        still = executor.submit(capture_still, url)
        camera = probe_stream(url, body.kind)
    assert camera.video is not None
    return LiveSourceTestResult(
        has_audio=camera.has_audio,
        video_codec=camera.video.codec,
        width=camera.video.width,
        height=camera.video.height,
        needs_transcoding=camera.video.needs_transcoding,
        image=still.result(),
    )
