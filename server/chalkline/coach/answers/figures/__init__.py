"""The operations of `QueryMetric`. Each turns a `Sample` into a `Finding`."""
