"""The calendar: the site's own events, public holidays and Hijri dates."""
