"""The box's clock."""
