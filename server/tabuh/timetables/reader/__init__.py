"""Extracts entries from a picture or PDF, in a process without Flask, SQLAlchemy or Celery."""
