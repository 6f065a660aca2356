"""Reading a year of prayer times from a CSV or XLSX file as people save it."""
