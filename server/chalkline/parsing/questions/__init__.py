"""Questions, and requests for charts, dashboards and goals."""
