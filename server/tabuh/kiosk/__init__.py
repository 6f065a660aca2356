"""The process that runs Chromium on the TV and captures preview frames."""
