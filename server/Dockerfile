FROM python:3.11-slim AS build
RUN pip install --no-cache-dir poetry==2.5.4
WORKDIR /app
COPY pyproject.toml poetry.lock poetry.toml ./
RUN poetry install --only main --no-root --no-interaction --compile

FROM python:3.11-slim
RUN useradd --uid 10001 braid
WORKDIR /app
COPY --from=build /app/.venv .venv
COPY alembic.ini ./
COPY migrations migrations
COPY braid braid
ENV PATH="/app/.venv/bin:$PATH" PYTHONUNBUFFERED=1
USER 10001
EXPOSE 8000

# The application reads X-Forwarded-For itself, from TRUSTED_PROXIES only.
CMD ["uvicorn", "--factory", "braid.production:create_production_app", \
     "--host", "0.0.0.0", "--port", "8000", "--no-proxy-headers", "--no-server-header", \
     "--ws-max-size", "65536", "--timeout-keep-alive", "75"]
