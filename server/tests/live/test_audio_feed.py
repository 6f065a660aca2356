from tabuh.live.audio_feed import MAX_CHUNK_COUNT, SILENCE, START_CHUNK_COUNT, JitterBuffer


def create_buffer(chunk_count):
    buffer = JitterBuffer()
    for index in range(chunk_count):
        buffer.add_chunk(bytes([index]))
    return buffer


def test_buffer_is_silent_until_it_has_filled():
    assert create_buffer(START_CHUNK_COUNT - 1).take_chunk() == SILENCE


def test_buffer_plays_every_chunk_and_then_silence():
    buffer = create_buffer(START_CHUNK_COUNT)

    chunks = [buffer.take_chunk() for _ in range(START_CHUNK_COUNT + 1)]

    assert chunks == [*(bytes([index]) for index in range(START_CHUNK_COUNT)), SILENCE]


def test_burst_drops_the_oldest_audio():
    assert create_buffer(MAX_CHUNK_COUNT + 10).take_chunk() == bytes([10])
