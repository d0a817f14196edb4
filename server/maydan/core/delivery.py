"""The failure type that the SMS, e-mail and push clients share."""


class DeliveryError(Exception):
    """The message must hold no recipient, text or credential, because it is stored and logged."""

    def __init__(self, message: str, *, is_retryable: bool) -> None:
        super().__init__(message)
        self.is_retryable = is_retryable
