"""Multipart requests: a JSON `request` field and any number of `attachments` files."""

from typing import Any, TypeVar

from fastapi import Request
from pydantic import BaseModel, ValidationError
from starlette.datastructures import UploadFile

from braid.api.errors import create_validation_error
from braid.errors import ErrorCode, GatewayError
from braid.models.outgoing import MAX_ATTACHMENT_BYTES

ModelT = TypeVar("ModelT", bound=BaseModel)

# A forwarded message carries its inline images in the `request` field.
MAX_REQUEST_FIELD_BYTES = 15 * 1024 * 1024
MAX_UPLOAD_BYTES = MAX_ATTACHMENT_BYTES + MAX_REQUEST_FIELD_BYTES


async def read_upload(http_request: Request, model: type[ModelT]) -> tuple[ModelT, list[bytes]]:
    """FastAPI's Form parameters would limit the `request` field to 1 MB."""
    async with http_request.form(max_part_size=MAX_UPLOAD_BYTES) as form:
        request_json = form.get("request")
        if not isinstance(request_json, str):
            raise GatewayError(ErrorCode.INVALID_REQUEST, "The text field request is missing.")
        try:
            request = model.model_validate_json(request_json)
        except ValidationError as error:
            raise create_validation_error(error.errors()) from None
        files = [file for file in form.getlist("attachments") if isinstance(file, UploadFile)]
        return request, [await file.read() for file in files]


def describe_upload(model: type[BaseModel]) -> dict[str, Any]:
    """Returns the `openapi_extra` of a route that calls `read_upload`."""
    schema = {
        "type": "object",
        "required": ["request"],
        "properties": {
            "request": {"$ref": f"#/components/schemas/{model.__name__}"},
            "attachments": {"type": "array", "items": {"type": "string", "format": "binary"}},
        },
    }
    content = {"schema": schema, "encoding": {"request": {"contentType": "application/json"}}}
    return {"requestBody": {"required": True, "content": {"multipart/form-data": content}}}
