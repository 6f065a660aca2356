"""Hadith, zikir and Quran cards."""
