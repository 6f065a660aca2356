from uuid import UUID

from flask import Blueprint

from tabuh.access.permissions import Permission
from tabuh.api.pagination import Page, PageQuery, fetch_page
from tabuh.api.routing import declare_route
from tabuh.database import db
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

declare_resource_routes(
    blueprint,
    Resource(
        path="/videos",
        model=Video,
        fields_schema=VideoFields,
        response_schema=VideoResponse,
        read_access=Permission.READ_CONTENT,
        write_access=Permission.EDIT_CONTENT,
        rules=VideoRules(),
    ),
)


@declare_route(blueprint, "GET", "/videos", Permission.READ_CONTENT)
def list_videos(query: PageQuery) -> Page[VideoResponse]:
    sort_keys = (Video.active, *SORT_KEYS)
    return fetch_page(select_records(Video), query, VideoResponse, sort_keys, descending=True)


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
    videos = db.session.scalars(statement.order_by(*SORT_KEYS)).all()
    return DisplayVideos.model_validate({"items": videos})
