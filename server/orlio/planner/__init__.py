"""Wait forecasts, the order of a trip's days, and the order of a day's stops."""
