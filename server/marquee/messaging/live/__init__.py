"""Delivers live events from PostgreSQL to WebSocket clients."""
