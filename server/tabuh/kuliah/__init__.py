"""Speakers, kitab and kuliah sessions."""
