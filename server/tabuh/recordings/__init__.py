"""Recordings of broadcasts, and their upload to the channel."""
