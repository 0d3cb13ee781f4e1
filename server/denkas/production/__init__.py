"""The production entry points. They refuse to start without their settings."""
