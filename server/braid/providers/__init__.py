from braid.providers.known import KNOWN_PROVIDERS
from braid.providers.table import DEFAULT_MAX_CONNECTIONS, OAuthServer, Provider, ProviderTable

__all__ = ["DEFAULT_MAX_CONNECTIONS", "KNOWN_PROVIDERS", "OAuthServer", "Provider", "ProviderTable"]
