"""Accounts and sign-in."""

AUTH_USER_MODEL = "accounts.User"
