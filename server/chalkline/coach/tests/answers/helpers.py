from chalkline.coach.formatting import remove_emphasis
from chalkline.coach.tests.helpers import send_message


def get_reply(api_client, text):
    return send_message(api_client, text)["reply"]


def get_answer(api_client, text):
    return remove_emphasis(get_reply(api_client, text)["text"])
