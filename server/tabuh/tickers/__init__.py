"""Scrolling text."""
