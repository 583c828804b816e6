"""Reads a roster export into validated rows. Nothing here touches the database."""
