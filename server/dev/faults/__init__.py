"""The fault run: applications go from draft to licence while processes and gateways fail."""
