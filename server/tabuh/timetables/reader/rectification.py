"""Removes rotation and perspective from a photo."""

import cv2
import numpy as np
from numpy.typing import NDArray

from tabuh.timetables.reader.geometry import Pixels
from tabuh.timetables.reader.text_detection import Glyphs, create_kernel, find_body_glyphs

ANALYSIS_SIZE = 900
MIN_SEGMENT_LENGTH = 0.03 * ANALYSIS_SIZE
# Moire and wood grain form fainter segments.
MIN_SEGMENT_CONTRAST = 28
MIN_RULE_COUNT = 6
MAX_SLOPE = 0.6
# The distance in pixels by which a segment's end may miss the fitted direction.
INLIER_DISTANCE = 1.0
CANDIDATE_COUNT = 40
# The slope may change by this much from one edge of the image to the other.
MAX_CONVERGENCE = 0.5
CLUSTER_SIZE = ANALYSIS_SIZE // 12
MAX_CLUSTER_GAP = ANALYSIS_SIZE // 12
MIN_CLUSTER_GLYPH_COUNT = 6
# A segment far from text may be the paper's edge, but also the pattern of a table or a carpet.
BACKGROUND_WEIGHT = 0.05

Matrix = NDArray[np.float64]


def detect_segments(gray: Pixels) -> Matrix:
    """Return rows of (x1, y1, x2, y2)."""
    lines = cv2.createLineSegmentDetector(cv2.LSD_REFINE_NONE).detect(gray)[0]
    segments = np.reshape([] if lines is None else lines, (-1, 4)).astype(np.float64)
    contrast = cv2.morphologyEx(gray, cv2.MORPH_GRADIENT, create_kernel(3, 3))
    return segments[average_along_segments(np.asarray(contrast), segments) > MIN_SEGMENT_CONTRAST]


def detect_rules_or_text_edges(gray: Pixels, text_area: Pixels) -> Matrix:
    """Without ruling lines, a horizontal blur turns each line of text into two edges."""
    segments = detect_segments(gray)
    runs = np.abs(segments[:, 2] - segments[:, 0])
    weighted_runs = runs * compute_weights(text_area, segments)
    if weighted_runs[runs > 2 * MIN_SEGMENT_LENGTH].sum() > MIN_RULE_COUNT * ANALYSIS_SIZE:
        return segments
    return np.concatenate(
        [segments, detect_segments(np.asarray(cv2.blur(gray, (13, 1)), np.uint8))]
    )


def average_along_segments(image: Pixels, segments: Matrix) -> Matrix:
    fractions = np.linspace(0.1, 0.9, 9)[:, None, None]
    points = segments[:, :2] * (1 - fractions) + segments[:, 2:] * fractions
    x, y = points.round().astype(int).clip(0, np.array(image.shape[::-1]) - 1).T
    return np.asarray(image[y, x].mean(axis=1), np.float64)


def create_text_area(shape: tuple[int, ...], glyphs: Matrix) -> Pixels:
    """Return a mask of the clusters of glyphs, and of the gaps between neighboring clusters."""
    centers = np.zeros(shape, np.uint8)
    x, y = (glyphs[:, :2] + glyphs[:, 2:4] / 2).astype(int).clip(0, np.array(shape[::-1]) - 1).T
    centers[y, x] = 1
    counts = cv2.boxFilter(centers, -1, (CLUSTER_SIZE, CLUSTER_SIZE), normalize=False)
    clusters = (counts >= MIN_CLUSTER_GLYPH_COUNT).view(np.uint8)
    kernel = create_kernel(MAX_CLUSTER_GAP, MAX_CLUSTER_GAP)
    return np.asarray(cv2.morphologyEx(clusters, cv2.MORPH_CLOSE, kernel), np.uint8)


def compute_weights(text_area: Pixels, segments: Matrix) -> Matrix:
    return average_along_segments(text_area, segments).clip(min=BACKGROUND_WEIGHT)


def fit_slopes(segments: Matrix, weights: Matrix) -> tuple[float, float] | None:
    """Fit slope = a + b * intercept to the near-horizontal segments, and return (a, b).

    Lines that are parallel on paper meet at a vanishing point, which makes the relation linear.
    Coordinates are relative to the image center.
    """
    run, rise = segments[:, 2] - segments[:, 0], segments[:, 3] - segments[:, 1]
    selected = (np.abs(run) > MIN_SEGMENT_LENGTH) & (np.abs(rise) < MAX_SLOPE * np.abs(run))
    lengths, slopes = np.abs(run[selected]), rise[selected] / run[selected]
    # Two segments suffice if they are as long as the paper's edges.
    if len(lengths) < 3 and lengths.sum() < ANALYSIS_SIZE * 0.8:
        return None
    intercepts = segments[selected, 1] - slopes * segments[selected, 0]
    votes = lengths * weights[selected]

    longest = np.argsort(-votes)[:CANDIDATE_COUNT]
    first, second = (indices.ravel() for indices in np.meshgrid(longest, longest))
    distances = intercepts[second] - intercepts[first]
    gradients = (slopes[second] - slopes[first]) / np.where(
        np.abs(distances) > 20, distances, np.inf
    )
    gradients[np.abs(gradients) * ANALYSIS_SIZE > MAX_CONVERGENCE] = 0
    predicted = slopes[first, None] + gradients[:, None] * (intercepts - intercepts[first, None])
    inlier_masks = np.abs(predicted - slopes) * lengths / 2 < INLIER_DISTANCE
    inliers = inlier_masks[np.argmax(inlier_masks @ votes)]

    if np.ptp(intercepts[inliers]) < ANALYSIS_SIZE / 8:
        return float(np.average(slopes[inliers], weights=votes[inliers])), 0
    gradient, offset = np.polyfit(intercepts[inliers], slopes[inliers], 1, w=votes[inliers])
    return float(offset), float(gradient)


def estimate_corners(gray: Pixels, glyphs: Glyphs, size_fraction: float = 0.5) -> Matrix:
    """Return the corners, clockwise from top left, of a centered rectangle on the paper."""
    scale = ANALYSIS_SIZE / max(gray.shape)
    small = np.asarray(
        cv2.resize(gray, None, fx=scale, fy=scale, interpolation=cv2.INTER_AREA), np.uint8
    )
    center = np.array(small.shape[::-1]) / 2
    text_area = create_text_area(small.shape, glyphs * scale)
    segments = detect_rules_or_text_edges(small, text_area)
    weights = compute_weights(text_area, segments)
    segments -= np.tile(center, 2)
    horizontal = fit_slopes(segments, weights) or (0, 0)
    vertical = fit_slopes(segments[:, [1, 0, 3, 2]], weights) or (-horizontal[0], 0)
    corners = []
    for x, y in np.array([[-1, -1], [1, -1], [1, 1], [-1, 1]]) * center * size_fraction:
        row_slope, column_slope = horizontal[0] + horizontal[1] * y, vertical[0] + vertical[1] * x
        corners.append(np.linalg.solve([[-row_slope, 1], [1, -column_slope]], [y, x]))
    return np.asarray((np.array(corners) + center) / scale, np.float64)


def refine_corners(gray: Pixels, corners: Matrix) -> Matrix:
    """Align corners that a finger placed with the lines that they enclose."""
    homography, size = create_transform(corners, gray.shape[1], gray.shape[0])
    points = cv2.perspectiveTransform(corners[None], homography)[0]
    (left, top), (right, bottom) = points[[0, 2]].round().astype(int).clip(0)
    marked = warp_image(gray, homography, size)[top:bottom, left:right]
    aligned = estimate_corners(marked, find_body_glyphs(marked), size_fraction=1)
    aligned += (left, top)
    return np.asarray(
        cv2.perspectiveTransform(aligned[None], np.linalg.inv(homography))[0], np.float64
    )


def create_transform(corners: Matrix, width: int, height: int) -> tuple[Matrix, tuple[int, int]]:
    """Return the homography that makes corners a rectangle, and the size that holds the image."""
    edge_lengths = np.linalg.norm(corners - np.roll(corners, -1, axis=0), axis=1)
    unit_square = np.array([[0, 0], [1, 0], [1, 1], [0, 1]], np.float32)
    rectangle = unit_square * (edge_lengths[::2].mean(), edge_lengths[1::2].mean())
    homography = cv2.getPerspectiveTransform(corners.astype("f4"), rectangle.astype("f4"))
    outline = cv2.perspectiveTransform((unit_square * (width, height))[None], homography)[0]
    # Strong perspective sends the image corners far away, so the output size is bounded.
    margin = max(width, height)
    outline = outline.clip(rectangle[2] / 2 - margin, rectangle[2] / 2 + margin)
    (left, top), (right, bottom) = outline.min(axis=0), outline.max(axis=0)
    translation = np.array([[1, 0, -left], [0, 1, -top], [0, 0, 1]], np.float64)
    return translation @ homography, (round(right - left), round(bottom - top))


def warp_image(
    image: Pixels,
    homography: Matrix,
    size: tuple[int, int],
    scale: float = 1,
    interpolation: int = cv2.INTER_LINEAR,
) -> Pixels:
    scaled_homography = np.diag([scale, scale, 1]) @ homography
    if scale < 1:
        # warpPerspective does not average the pixels that it skips.
        image = np.asarray(cv2.GaussianBlur(image, (0, 0), 0.4 / scale))
    warped = cv2.warpPerspective(
        image,
        scaled_homography,
        (round(size[0] * scale), round(size[1] * scale)),
        flags=interpolation,
        borderMode=cv2.BORDER_REPLICATE,
    )
    return np.asarray(warped, np.uint8)
