"""Local defaults and fakes for the Counterfoil server."""
