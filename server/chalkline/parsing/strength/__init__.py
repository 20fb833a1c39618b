"""Strength sets: `grammar.lark` reads terms, `groups` combines them and `sets` expands them."""
