"""Price recognition in photos of tags."""
