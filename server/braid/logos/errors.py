class LogoRejectedError(Exception):
    """The domain has no logo that may be shown. The message names the check that failed."""
