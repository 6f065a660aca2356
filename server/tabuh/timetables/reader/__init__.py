"""Extracts entries from a picture or PDF. Imports OpenCV, so only the worker loads it."""
