FROM python:3.11-slim AS dependencies
RUN pip install --no-cache-dir "poetry>=2.2,<3"
WORKDIR /app
COPY pyproject.toml poetry.lock poetry.toml ./
RUN poetry install --only main --compile --no-interaction

FROM python:3.11-slim
ENV PATH=/app/.venv/bin:$PATH PYTHONUNBUFFERED=1 MEDIA_ROOT=/data/media
WORKDIR /app
COPY --from=dependencies /app/.venv .venv
COPY manage.py ./
COPY config config
COPY chalkline chalkline
# The settings require these variables. collectstatic uses none of them.
RUN SECRET_KEY=unused ALLOWED_HOSTS=unused DATABASE_URL=postgres:///unused REDIS_URL=redis://unused \
    python manage.py collectstatic --no-input \
    && python -m compileall -q config chalkline
RUN useradd --uid 10001 chalkline && install --directory --owner chalkline /data
USER 10001
EXPOSE 8000
CMD ["uvicorn", "config.asgi:application", "--host", "0.0.0.0", "--lifespan", "off", \
    "--timeout-keep-alive", "75", "--timeout-graceful-shutdown", "20", "--ws-max-size", "1024"]
