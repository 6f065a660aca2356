"""Uploaded images, sounds and videos."""
