"""HTTP routing, validation, errors, pagination and the OpenAPI document."""
