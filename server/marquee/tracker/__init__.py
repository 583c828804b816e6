"""The Readiness Tracker: tasks, seeding and the weekly digest."""
