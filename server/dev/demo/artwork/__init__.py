"""Pictures, clips and recordings for the demo profiles, drawn in code."""
