"""File-to-file conversion of uploads. Nothing in this package touches the database."""
