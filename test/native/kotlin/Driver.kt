package app.safi.bankcapture

import java.io.File
import org.json.parseObject

private fun classifyLine(settings: CaptureSettings, line: String): String {
  val message = parseObject(line)
  val filter = if (message.getString("channel") == "sms") settings.smsFilter else settings.notificationFilter
  return filter.classifyMessage(message.getString("sender"), message.getString("text")).name
}

private fun runCommand(command: String, directory: File, lines: List<String>): List<String> {
  val settingsFile = File(directory, "settings.json")
  val settings by lazy { CaptureSettings(parseObject(settingsFile.readText())) }
  val queue = MessageQueue(File(directory, "queue"))
  when (command) {
    "saveSettings" -> settingsFile.writeAtomically(lines.single())
    "readSettings" -> return with(settings.banner) { listOf(settings.accountId, title, body, url, channelName) }
    "classifyMessages" -> return lines.map { classifyLine(settings, it) }
    "addEntries" -> return lines.map(queue::addEntry)
    "listEntryIds" -> return queue.listEntryIds()
    "readEntries" -> return lines.map(queue::readEntry)
    "deleteEntries" -> lines.forEach(queue::deleteEntry)
    "deleteQueue" -> queue.deleteAllEntries()
    "findRcsSenders" -> return lines.map { findRcsSender(it).orEmpty() }
    else -> error("Unknown command $command")
  }
  return emptyList()
}

/** Usage: COMMAND DIRECTORY. Reads one value per line of the standard input, and prints one result per line. */
fun main(arguments: Array<String>) {
  val lines = System.`in`.bufferedReader().readLines()
  val results = runCommand(arguments[0], File(arguments[1]), lines)
  System.out.bufferedWriter().use { writer -> results.forEach { writer.appendLine(it) } }
}
