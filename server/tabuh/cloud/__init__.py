"""The link to the site's relay, and the reverse SSH tunnel that carries phones' TLS."""
