"""Full-screen posters."""
