"""Uploaded videos, YouTube links and clips of recordings."""
