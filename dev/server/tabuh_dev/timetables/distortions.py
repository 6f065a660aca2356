"""Makes a rendered page look like a phone photo."""

import cv2
import numpy as np
from numpy.typing import NDArray

from tabuh_dev.timetables.profiles import Distortions

PHOTO_SIZE = (1280, 960)

Pixels = NDArray[np.float32]


def create_homography(
    generator: np.random.Generator, distortions: Distortions, width: int, height: int
) -> NDArray[np.float64]:
    """Map a page of width by height pixels to a skewed quadrilateral inside the photo."""
    unit_corners = np.array([[0, 0], [1, 0], [1, 1], [0, 1]], np.float64)
    shifts = generator.uniform(-1, 1, (4, 2)) * distortions.max_corner_shift
    angle = np.radians(generator.uniform(-1, 1) * distortions.max_rotation_degrees)
    rotation = np.array([[np.cos(angle), -np.sin(angle)], [np.sin(angle), np.cos(angle)]])
    size = np.array(PHOTO_SIZE)
    corners = ((unit_corners - 0.5 + shifts) * size * 0.92) @ rotation + size / 2
    page_corners = unit_corners * (width, height)
    homography = cv2.getPerspectiveTransform(page_corners.astype("f4"), corners.astype("f4"))
    return np.asarray(homography, np.float64)


def simulate_photo(
    page: Pixels,
    homography: NDArray[np.float64],
    generator: np.random.Generator,
    distortions: Distortions,
    is_screen: bool,
) -> Pixels:
    """Apply perspective, uneven light, glare, blur and noise, and moire if is_screen."""
    smoothed = cv2.GaussianBlur(page, (0, 0), 0.8)
    photo = cv2.warpPerspective(smoothed, homography, PHOTO_SIZE, borderValue=(70, 62, 55))
    x, y = np.meshgrid(np.linspace(-1, 1, PHOTO_SIZE[0]), np.linspace(-1, 1, PHOTO_SIZE[1]))
    light = 0.8 + generator.uniform(-0.1, 0.1) * x + generator.uniform(-0.1, 0.1) * y
    if is_screen:
        frequency_x, frequency_y = generator.uniform(60, 260, 2)
        light *= 1 + 0.05 * np.sin(frequency_x * x + frequency_y * y + 30 * x * y)
    if artifacts := distortions.camera_artifacts:
        light *= 1 - artifacts.shadow_depth / (
            1 + np.exp(-25 * (x + 0.4 * y - generator.uniform(-0.6, 0.8)))
        )
        radial = 1 + generator.uniform(-1, 1) * artifacts.max_lens_distortion * (x**2 + y**2)
        map_x, map_y = (x * radial + 1) * PHOTO_SIZE[0] / 2, (y * radial + 1) * PHOTO_SIZE[1] / 2
        photo = cv2.remap(photo, map_x.astype("f4"), map_y.astype("f4"), cv2.INTER_CUBIC)
        photo = cv2.blur(photo, artifacts.motion_blur_size)
    glare_x, glare_y = generator.uniform(-0.7, 0.7, 2)
    glare = 0.45 * np.exp(-((x - glare_x) ** 2 + (y - glare_y) ** 2) / 0.08)[..., None]
    lit = photo * light[..., None] * (1 - glare) + 255 * glare
    blurred = cv2.GaussianBlur(lit, (0, 0), generator.uniform(0.4, 0.7))
    return np.asarray(
        blurred + generator.normal(0, distortions.noise_deviation, blurred.shape), np.float32
    )
