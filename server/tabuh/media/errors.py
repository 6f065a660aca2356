from tabuh.api.errors import ApiError


class UnsupportedImageError(ApiError):
    status = 415
    code = "unsupported_image"


class UnsupportedSoundError(ApiError):
    status = 415
    code = "unsupported_sound"


class UnsupportedVideoError(ApiError):
    status = 415
    code = "unsupported_video"


class FileTooLargeError(ApiError):
    status = 413
    code = "file_too_large"


class ImageTooLargeError(ApiError):
    status = 413
    code = "image_too_large"


class SoundTooLongError(ApiError):
    status = 413
    code = "sound_too_long"
