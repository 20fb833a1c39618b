"""What a message asks for. The parser and the LLM both produce these; `coach` executes them."""
