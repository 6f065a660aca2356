"""Offline city search."""
