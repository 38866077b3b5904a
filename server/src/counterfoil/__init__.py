"""The Counterfoil server."""
