from uuid import UUID

from flask import Blueprint

from tabuh.access.permissions import Permission
from tabuh.api.pagination import fetch_all_items
from tabuh.api.routing import declare_route
from tabuh.records.lists import declare_list_route
from tabuh.records.resource import Resource, declare_resource_routes
from tabuh.records.service import get_record, select_records
from tabuh.videos.links import inspect_link
from tabuh.videos.models import Video, VideoStatus
from tabuh.videos.schemas import (
    DisplayVideos,
    VideoFields,
    VideoLink,
    VideoLinkQuery,
    VideoResponse,
)
from tabuh.videos.service import VideoRules, retry_processing

blueprint = Blueprint("videos", __name__)

SORT_KEYS = (Video.created_at, Video.id)

VIDEOS = Resource(
    path="/videos",
    model=Video,
    fields_schema=VideoFields,
    response_schema=VideoResponse,
    read_access=Permission.READ_CONTENT,
    write_access=Permission.EDIT_CONTENT,
    rules=VideoRules(),
)
declare_resource_routes(blueprint, VIDEOS)
declare_list_route(blueprint, VIDEOS, (Video.active, *SORT_KEYS), descending=True)


@declare_route(blueprint, "POST", "/videos/<uuid:id>/retry", Permission.EDIT_CONTENT)
def retry_video(id: UUID) -> VideoResponse:
    video = get_record(Video, id, lock=True)
    retry_processing(video)
    return VideoResponse.model_validate(video)


@declare_route(blueprint, "GET", "/video-link", Permission.EDIT_CONTENT)
def inspect_video_link(query: VideoLinkQuery) -> VideoLink:
    return inspect_link(query.url)


@declare_route(blueprint, "GET", "/display/videos", Permission.DISPLAY)
def list_display_videos() -> DisplayVideos:
    statement = select_records(Video).where(Video.active, Video.status == VideoStatus.READY)
    return fetch_all_items(statement.order_by(*SORT_KEYS), DisplayVideos)
