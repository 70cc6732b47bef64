// Android supplies org.json and a JDK does not. This reads valid JSON with the methods that CaptureSettings calls.
package org.json

private val TOKEN = Regex("\"(?:[^\"\\\\]++|\\\\.)*+\"|[{}\\[\\]]|[\\w.+-]+")
private val ESCAPE = Regex("\\\\(u....|.)")

private fun decodeEscape(escape: String): String =
  when (escape[0]) {
    'u' -> escape.drop(1).toInt(16).toChar().toString()
    'n' -> "\n"
    'r' -> "\r"
    't' -> "\t"
    else -> escape
  }

private fun readValues(tokens: Iterator<String>, endToken: String): List<Any> =
  generateSequence { tokens.next() }.takeWhile { it != endToken }.map { readValue(it, tokens) }.toList()

private fun readValue(token: String, tokens: Iterator<String>): Any =
  when (token) {
    "{" -> JSONObject(readValues(tokens, "}").chunked(2).associate { it[0] to it[1] })
    "[" -> JSONArray(readValues(tokens, "]"))
    else -> token.removeSurrounding("\"").replace(ESCAPE) { decodeEscape(it.groupValues[1]) }
  }

fun parseObject(json: String): JSONObject {
  val tokens = TOKEN.findAll(json).map { it.value }.iterator()
  return readValue(tokens.next(), tokens) as JSONObject
}

class JSONArray(private val values: List<Any>) {
  fun length(): Int = values.size

  fun getString(index: Int): String = values[index] as String
}

class JSONObject(private val values: Map<Any, Any>) {
  fun getString(name: String): String = values.getValue(name) as String

  fun getJSONArray(name: String): JSONArray = values.getValue(name) as JSONArray

  fun getJSONObject(name: String): JSONObject = values.getValue(name) as JSONObject

  fun optJSONObject(name: String): JSONObject? = values[name] as? JSONObject
}
